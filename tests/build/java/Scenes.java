package com.github.barteksc.pdfviewer;

import android.graphics.RectF;
import com.github.barteksc.pdfviewer.util.Constants;
import io.legere.pdfiumandroid.PdfDocument;
import io.legere.pdfiumandroid.util.Size;
import java.io.IOException;
import java.util.List;
import java.util.concurrent.Semaphore;
import java.util.function.Consumer;
import java.util.stream.IntStream;

/** Plays one scene, and prints the calls that reached PDFium, then the view's errors. */
public class Scenes {
    static final Size SMALL = new Size(390, 624);
    static final Size WIDE = new Size(842, 595);

    PdfDocument document = new PdfDocument(List.of(SMALL, SMALL, WIDE));
    PDFView view = new BookView(null, null);

    /** The pages run right to left, so position 0 is page 2. */
    void startLoad(PdfDocument opened) {
        BookView book = (BookView) view;
        book.open(book.fromBook(
            (context, core, password) -> {
                if (opened == null) throw new IOException("Password required");
                return opened;
            },
            count -> IntStream.range(0, count).map(i -> count - 1 - i).toArray()));
    }

    void finishLoad() {
        view.task.doInBackground();
        view.task.onPostExecute();
    }

    RenderingHandler load() {
        startLoad(document);
        finishLoad();
        return view.renderingHandler;
    }

    void note(Object fact) {
        document.calls.add(fact.toString());
    }

    void close() throws Exception {
        RenderingHandler renderer = view.renderingHandler;
        view.recycle();
        renderer.awaitIdle();
    }

    void leaveWhileDrawing(Runnable leave) throws Exception {
        leaveWhileStalled(stall -> document.whileDrawing = stall, leave);
    }

    /** Lets go of the file while a tile is in hand, which goes on only after `leave` has returned. */
    void leaveWhileStalled(Consumer<Runnable> placeStall, Runnable leave) throws Exception {
        RenderingHandler renderer = view.renderingHandler;
        Semaphore begun = new Semaphore(0);
        Semaphore mayEnd = new Semaphore(0);
        placeStall.accept(() -> {
            begun.release();
            mayEnd.acquireUninterruptibly();
        });
        renderer.addRenderingTask(0);
        renderer.addRenderingTask(1);
        begun.acquire();
        leave.run();
        note("left");
        mayEnd.release(2);
        renderer.awaitIdle();
    }

    void open() {
        startLoad(document);
        view.task.doInBackground();
        view.width = 2400;
        view.task.onPostExecute();
        for (Size size : view.pdfFile.sizes) note(size.width());
        note("view " + view.pdfFile.viewSize.width());
    }

    void resizeBeforeFirstTile() {
        load();
        view.onSizeChanged(2400, 1080, 1080, 2400);
        note("view " + view.pdfFile.viewSize.width());
    }

    void draw() throws Exception {
        RenderingHandler renderer = load();
        for (int position : new int[] {0, 0, 0, 1, 1}) renderer.addRenderingTask(position);
        renderer.awaitIdle();
        close();
    }

    void closeWhileDrawing() throws Exception {
        load();
        leaveWhileDrawing(view::recycle);
    }

    void closeAsTileIsTaken() throws Exception {
        RenderingHandler renderer = load();
        leaveWhileStalled(stall -> renderer.onTaken = stall, view::recycle);
    }

    void faultWhileOpen() throws Exception {
        RenderingHandler renderer = load();
        renderer.onTaken = () -> { throw new IllegalStateException(); };
        renderer.addRenderingTask(0);
        renderer.awaitIdle();
    }

    void closeWhileDrawingUnpatched() throws Exception {
        view = new PDFView(null, null);
        view.fromSource((context, core, password) -> document).load();
        finishLoad();
        document.calls.clear();
        leaveWhileDrawing(view::recycle);
    }

    void reloadWhileDrawing() throws Exception {
        load();
        leaveWhileDrawing(() -> startLoad(new PdfDocument(List.of(SMALL))));
        finishLoad();
        note("pages " + view.pdfFile.sizes.size());
    }

    void closeWhileZooming() throws Exception {
        load();
        view.isZoomAnimating = true;
        close();
        view.recycle();
    }

    void slideAfterClose() throws Exception {
        load();
        close();
        view.moveTo(0, 0);
        view.loadPageByOffset();
    }

    void cancelBeforeOpened() {
        startLoad(document);
        view.recycle();
        finishLoad();
    }

    void cancelOnceOpened() {
        startLoad(document);
        view.task.doInBackground();
        view.recycle();
        view.task.onPostExecute();
    }

    void password() {
        startLoad(null);
        finishLoad();
    }

    void noPages() {
        document = new PdfDocument(List.of());
        load();
    }

    void brokenPage() throws Exception {
        document.brokenPage = 2;
        RenderingHandler renderer = load();
        note("links " + view.pdfFile.getPageLinks(0).size());
        renderer.addRenderingTask(0);
        renderer.addRenderingTask(1);
        renderer.awaitIdle();
    }

    void loopingOutline() {
        load();
        note("entries " + view.pdfFile.getBookmarks().size());
        document.outlineLoops = true;
        note("entries " + view.pdfFile.getBookmarks().size());
    }

    void links() throws Exception {
        load();
        note("links " + view.pdfFile.getPageLinks(0).size());
        for (int i = 0; i < 3; i++) view.pdfFile.mapRectToDevice(0, 0, 0, 1, 1, new RectF());
        close();
    }

    void tiles() {
        for (int height : new int[] {2400, 3120}) {
            view.height = height;
            startLoad(document);
            note((int) Constants.PART_SIZE + " x " + Constants.Cache.CACHE_SIZE);
        }
    }

    public static void main(String[] args) {
        Scenes scene = new Scenes();
        try {
            Scenes.class.getDeclaredMethod(args[0]).invoke(scene);
        } catch (ReflectiveOperationException e) {
            scene.note(e.getCause());
        }
        scene.document.calls.addAll(scene.view.errors);
        System.out.print(String.join(", ", scene.document.calls));
        System.exit(0);
    }
}
